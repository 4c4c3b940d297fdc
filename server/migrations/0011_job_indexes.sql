-- With LIdx, SQLite finds a finished job by reading every job that its worker has taken.
DROP INDEX IF EXISTS LIdx;

-- These serve apalis queries that the server does not run, and each costs a page write per job.
DROP INDEX IF EXISTS idx_jobs_claimable;
DROP INDEX IF EXISTS idx_jobs_completed_done_at;
DROP INDEX IF EXISTS idx_jobs_running;
