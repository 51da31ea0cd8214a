<!-- Android 11 and earlier. Keep in step with data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="file" path="async-storage" />
</full-backup-content>
