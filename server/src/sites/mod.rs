//! The properties that an org watches.

mod business_hours;
mod input;
mod queries;
mod routes;
mod summary;
mod time_zone;
mod wall_time;

use yardlight_protocol::{OrgId, SiteId};

pub use business_hours::{BusinessHours, OpeningHours};
pub use input::SiteInput;
pub use queries::{create_site, get_org_site, get_site};
pub use routes::create_router;
pub use time_zone::SiteTimeZone;
pub use wall_time::WallTime;

#[derive(Clone, Debug)]
pub struct Site {
    pub id: SiteId,
    pub org_id: OrgId,
    pub name: String,
    pub address: String,
    pub lat: Option<f64>,
    pub lng: Option<f64>,
    pub time_zone: SiteTimeZone,
    pub business_hours: BusinessHours,
}
