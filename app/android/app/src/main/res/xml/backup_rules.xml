<!-- Android 11 and earlier. Keep in step with data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="database" path="async-storage" />
</full-backup-content>
