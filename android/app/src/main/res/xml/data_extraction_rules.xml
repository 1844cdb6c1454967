<!-- The sign-in token and the device id must not move to another phone. The program index is rebuilt from these files. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="programs/" />
        <include domain="file" path="saves/" />
        <include domain="file" path="settings/" />
        <include domain="file" path="sync/" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="programs/" />
        <include domain="file" path="saves/" />
        <include domain="file" path="settings/" />
        <include domain="file" path="sync/" />
    </device-transfer>
</data-extraction-rules>
