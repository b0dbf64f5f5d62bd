<resources>
    <string name="app_name">Handa</string>
</resources>
