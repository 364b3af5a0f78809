<resources>
    <string name="app_name">Quickslot</string>
    <string name="channel_session">Game session</string>
    <string name="channel_vpn">Net Optimizer</string>
    <string name="channel_capture">Screen capture</string>
    <string name="action_end_session">End session</string>
    <string name="action_stop">Stop</string>
</resources>
