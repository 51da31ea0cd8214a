<!-- The series follow the user to a new phone. The keychain's token does not. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="async-storage" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="async-storage" />
    </device-transfer>
</data-extraction-rules>
