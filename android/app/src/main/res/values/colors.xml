<resources>
    <color name="bootsplash_background">#27478F</color>
    <color name="ic_launcher_background">#27478F</color>
    <color name="linen">#F9F6F0</color>
    <color name="stripe">#27478F</color>
</resources>
