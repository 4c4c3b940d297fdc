use std::time::Duration;

use anyhow::Context;
use askama::Template;
use clap::Args;
use lettre::message::{Mailbox, MultiPart};
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};

use crate::orgs::EmailAddress;

const SEND_TIMEOUT: Duration = Duration::from_secs(20);

#[derive(Clone, Args)]
pub struct MailConfig {
    /// smtps://USER:PASSWORD@HOST, or smtp://USER:PASSWORD@HOST:587?tls=required
    #[arg(long, env = "YARDLIGHT_SMTP_URL", hide_env_values = true)]
    pub smtp_url: String,
    /// The sender, such as "Yardlight <alerts@example.com>"
    #[arg(long, env = "YARDLIGHT_MAIL_FROM")]
    pub mail_from: Mailbox,
}

/// The content of an e-mail, as plain text. The HTML part escapes it.
#[derive(Template)]
#[template(path = "email.html")]
pub struct Email {
    pub subject: String,
    pub heading: String,
    /// Shown large, between the heading and the paragraphs.
    pub code: Option<String>,
    pub paragraphs: Vec<String>,
}

impl Email {
    fn render_text(&self) -> String {
        let mut blocks = vec![self.heading.as_str()];
        blocks.extend(self.code.as_deref());
        blocks.extend(self.paragraphs.iter().map(String::as_str));
        blocks.push("Yardlight");
        blocks.join("\n\n")
    }
}

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    pub fn new(config: &MailConfig) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(&config.smtp_url)
            .context("invalid YARDLIGHT_SMTP_URL")?
            .build();
        Ok(Self {
            transport,
            sender: config.mail_from.clone(),
        })
    }

    pub async fn send_email(&self, recipient: &EmailAddress, email: &Email) -> anyhow::Result<()> {
        let message = Message::builder()
            .from(self.sender.clone())
            .to(recipient.to_mailbox())
            .subject(&email.subject)
            .message_id(None)
            .multipart(MultiPart::alternative_plain_html(
                email.render_text(),
                email.render()?,
            ))?;
        tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message))
            .await
            .context("the SMTP server did not answer")?
            .context("SMTP delivery failed")?;
        Ok(())
    }
}
