<resources>
    <string name="app_name">Bench Record</string>
</resources>
