<!-- The rules of data_extraction_rules.xml, for Android 11 and earlier. -->
<full-backup-content>
    <include domain="file" path="programs/" />
    <include domain="file" path="saves/" />
    <include domain="file" path="settings/" />
    <include domain="file" path="sync/" />
</full-backup-content>
