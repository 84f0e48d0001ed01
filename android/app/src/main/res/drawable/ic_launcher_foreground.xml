<!-- The towel of assets/icon.svg. Its stripes are gaps, so that a themed icon shows them too. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="126"
    android:viewportHeight="126">
    <group android:translateX="21" android:translateY="21">
        <path
            android:fillColor="#FFFFFF"
            android:fillAlpha="0.55"
            android:pathData="M15.5,19 h53 a2.5,2.5 0 0 1 0,5 h-53 a2.5,2.5 0 0 1 0,-5 z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillAlpha="0.75"
            android:pathData="M57,20 a3,3 0 0 1 3,3 v44 a3,3 0 0 1 -3,3 h-26 a3,3 0 0 1 -3,-3 v-8 h29 z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M27,16 h26 a4,4 0 0 1 4,4 v27 h-34 v-27 a4,4 0 0 1 4,-4 z M23,52 h34 v3 h-34 z M23,57 h34 v3 a4,4 0 0 1 -4,4 h-26 a4,4 0 0 1 -4,-4 z" />
    </group>
</vector>
