<resources>
    <string name="app_name">Handa</string>
    <string name="reminder_channel_name">Study reminders</string>
</resources>
