<resources>
    <string name="session_notification_title">Game Mode is on</string>
    <string name="bubble_description">Open game tools</string>
    <string name="bubble_description_recording">Open game tools. Recording the screen.</string>
    <string name="unlock_description">Unlock touch</string>
</resources>
