//! When a site is armed: weekly slots, dated exceptions, and overrides such as "Arm now".

mod exception_input;
mod exception_routes;
mod exceptions;
mod response;
mod routes;
mod schedule;
mod slots;
mod week;

use sqlx::SqliteConnection;

pub use exceptions::{ArmingExceptionId, move_exceptions_to_time_zone};
pub use routes::create_router;
pub use schedule::{ExceptionPeriod, Schedule};
pub use slots::{ArmingSlotId, follow_business_hours, replace_slots};
pub use week::{Slot, WeeklySchedule};

use crate::sites::Site;

pub async fn load_schedule(
    connection: &mut SqliteConnection,
    site: &Site,
) -> sqlx::Result<Schedule> {
    let week = slots::load_week(connection, site.id).await?;
    let exceptions = exceptions::list_exceptions(connection, site.id).await?;
    Ok(Schedule {
        time_zone: site.time_zone.clone(),
        business_hours: site.business_hours.clone(),
        week,
        exceptions: exceptions
            .iter()
            .map(|exception| exception.period)
            .collect(),
    })
}
