use serde::{Deserialize, Serialize};

use crate::clients::mail::Email;
use crate::jobs::{Job, JobResult};
use crate::orgs::{EmailAddress, Role, UserId};
use crate::state::AppState;

/// An invitation holds no secret: the invited address signs in with an e-mailed code.
#[derive(Serialize, Deserialize)]
pub struct SendInvitation {
    pub user_id: UserId,
    pub inviter_email: EmailAddress,
}

impl Job for SendInvitation {
    const QUEUE: &'static str = "send_invitation";

    async fn run(self, state: AppState) -> JobResult {
        let invitee = sqlx::query!(
            "SELECT users.email, users.role, orgs.name AS org_name
             FROM users JOIN orgs ON orgs.id = users.org_id
             WHERE users.id = ? AND users.removed_at IS NULL",
            self.user_id
        )
        .fetch_optional(state.database.reader())
        .await?;
        let Some(invitee) = invitee else {
            return Ok(());
        };
        let email = Email {
            subject: format!("Join {} on Yardlight", invitee.org_name),
            heading: format!("You are invited to {}", invitee.org_name),
            code: None,
            paragraphs: vec![
                format!(
                    "{} added you {}",
                    self.inviter_email,
                    describe_role(invitee.role)
                ),
                format!(
                    "Install the Yardlight app on your phone and sign in with {}. Allow notifications, so that alerts reach you.",
                    invitee.email
                ),
            ],
        };
        Ok(state.mailer.send_email(&invitee.email, &email).await?)
    }
}

fn describe_role(role: Role) -> &'static str {
    match role {
        Role::Owner => "as an owner. You can get alerts, watch video, and manage sites and staff.",
        Role::Viewer => {
            "as a viewer. You can get alerts, watch and search video, and request help."
        }
    }
}
