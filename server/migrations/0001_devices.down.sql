DROP FUNCTION reserve_ai_calls;
DROP TABLE daily_total_usage, daily_device_usage, devices;
