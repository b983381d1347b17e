<resources>
    <string name="app_name">Quadra</string>
</resources>
