-- Up Migration

-- Counting a request no longer waits for the disk. A crash or failover of PostgreSQL restarts the counts.
ALTER TABLE rate_limits SET UNLOGGED;
