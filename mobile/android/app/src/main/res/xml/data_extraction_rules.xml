<?xml version="1.0" encoding="utf-8"?>
<!--
  The server holds the account, and a restored copy would list alarms and geofences that the new
  phone does not have. From Android 12, allowBackup="false" no longer covers device transfers.
-->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
  </cloud-backup>
  <device-transfer>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
  </device-transfer>
</data-extraction-rules>
