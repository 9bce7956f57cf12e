<resources>
    <string name="app_name">Noonplate Staging</string>
</resources>
