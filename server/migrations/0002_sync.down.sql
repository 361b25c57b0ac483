DROP FUNCTION delete_sync_group, put_sync_record, create_sync_group, touch_sync_group, lock_sync_group;
DROP TABLE sync_records, sync_group_devices, sync_groups;
