<resources>
    <string name="app_name">Dallal</string>
</resources>
