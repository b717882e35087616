<resources>
    <string name="app_name">Speakbound</string>
</resources>
