<resources>
    <string name="app_name">Mastline</string>
</resources>
