<resources>
    <string name="app_name">Noonplate</string>
</resources>
