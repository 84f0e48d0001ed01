<resources>
    <color name="linen">#141318</color>
    <color name="stripe">#A3BAF2</color>
</resources>
