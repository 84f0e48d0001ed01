<resources>
    <string name="app_name">Sidetowel</string>
</resources>
