<!-- Replaces the resource of the same name in react-native-share, whose provider serves only these roots. -->
<paths>
    <!-- Covers all shared storage, because the player can move a capture out of GameCaptures. -->
    <external-path
        name="shared_storage"
        path="." />
    <cache-path
        name="cache"
        path="." />
</paths>
