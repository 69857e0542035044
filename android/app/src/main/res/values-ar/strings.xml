<resources>
    <string name="app_name">دلّال</string>
</resources>
