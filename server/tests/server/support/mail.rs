use std::net::SocketAddr;
use std::sync::{Arc, Mutex};

use mailparse::MailHeaderMap;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

use super::wait_for;

#[derive(Clone, Debug)]
pub struct ReceivedEmail {
    pub recipient: String,
    pub subject: String,
    pub text: String,
    pub html: String,
}

/// An SMTP server that keeps what it receives.
#[derive(Clone)]
pub struct SmtpSink {
    pub address: SocketAddr,
    emails: Arc<Mutex<Vec<ReceivedEmail>>>,
}

impl SmtpSink {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let sink = Self {
            address: listener.local_addr().unwrap(),
            emails: Arc::default(),
        };
        let accepting_sink = sink.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(accepting_sink.clone().serve_connection(stream));
            }
        });
        sink
    }

    /// Waits for the oldest e-mail to `recipient`, and removes it from the sink.
    pub async fn take_email(&self, recipient: &str) -> ReceivedEmail {
        wait_for(&format!("an e-mail to {recipient}"), async || {
            let mut emails = self.emails.lock().unwrap();
            let index = emails
                .iter()
                .position(|email| email.recipient == recipient)?;
            Some(emails.remove(index))
        })
        .await
    }

    pub fn count_emails(&self) -> usize {
        self.emails.lock().unwrap().len()
    }

    async fn serve_connection(self, stream: TcpStream) -> std::io::Result<()> {
        let (reader, mut writer) = stream.into_split();
        let mut lines = BufReader::new(reader).lines();
        writer.write_all(b"220 ready\r\n").await?;
        while let Some(command) = lines.next_line().await? {
            if command == "DATA" {
                writer.write_all(b"354 continue\r\n").await?;
                let mut source = String::new();
                while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                    source += line.strip_prefix('.').unwrap_or(&line);
                    source += "\r\n";
                }
                self.emails.lock().unwrap().push(parse_email(&source));
            }
            writer.write_all(b"250 ok\r\n").await?;
        }
        Ok(())
    }
}

fn parse_email(source: &str) -> ReceivedEmail {
    let email = mailparse::parse_mail(source.as_bytes()).unwrap();
    ReceivedEmail {
        recipient: email.headers.get_first_value("To").unwrap(),
        subject: email.headers.get_first_value("Subject").unwrap(),
        text: email.subparts[0].get_body().unwrap(),
        html: email.subparts[1].get_body().unwrap(),
    }
}
