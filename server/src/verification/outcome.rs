use strum::{EnumIter, IntoStaticStr};
use yardlight_vision::Verdict;

use crate::events::AiVerdict;

/// The result of one attempt to verify a track. A track keeps the latest in this order.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, EnumIter, IntoStaticStr, sqlx::Type,
)]
#[sqlx(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
pub enum VerificationOutcome {
    TimedOut,
    /// The detector failed, or an image was unreadable.
    Failed,
    NotFound,
    Borderline,
    Confirmed,
}

impl VerificationOutcome {
    /// Only a completed check can reject a track.
    pub fn to_verdict(self) -> AiVerdict {
        match self {
            Self::NotFound => AiVerdict::Rejected,
            Self::TimedOut | Self::Failed | Self::Borderline => AiVerdict::Unverified,
            Self::Confirmed => AiVerdict::Verified,
        }
    }
}

impl From<Verdict> for VerificationOutcome {
    fn from(verdict: Verdict) -> Self {
        match verdict {
            Verdict::Rejected => Self::NotFound,
            Verdict::Unverified => Self::Borderline,
            Verdict::Verified => Self::Confirmed,
        }
    }
}
