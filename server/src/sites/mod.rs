//! The properties that an org watches.

mod business_hours;
mod queries;
mod time_zone;
mod wall_time;

use yardlight_protocol::{OrgId, SiteId};

pub use business_hours::{BusinessHours, OpeningHours};
pub use queries::{get_org_site, get_site};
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
