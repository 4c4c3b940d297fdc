mod backup;
mod database_access;
mod metrics;
mod probes;
mod releases;
mod settings;
