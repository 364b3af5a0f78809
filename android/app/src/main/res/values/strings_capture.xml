<resources>
    <string name="capture_recording_title">Recording the screen</string>
    <string name="capture_screenshot_title">Taking a screenshot</string>
    <string name="capture_destination">Saving to %1$s</string>
</resources>
