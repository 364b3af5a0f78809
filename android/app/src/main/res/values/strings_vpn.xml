<resources>
    <string name="vpn_session_name">Quickslot Net Optimizer</string>
    <string name="vpn_notification_title">Net Optimizer is on</string>
    <string name="vpn_notification_text">DNS lookups go to %1$s</string>
</resources>
