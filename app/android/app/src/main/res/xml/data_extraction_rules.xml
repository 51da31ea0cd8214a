<!-- The series follow the user to a new phone. The keychain's token does not. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="async-storage" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="async-storage" />
    </device-transfer>
</data-extraction-rules>
