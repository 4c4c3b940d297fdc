use std::pin::pin;
use std::{future, thread};

use futures_util::poll;
use tokio::sync::oneshot;
use yardlight_server::write_thread::WriteThread;

#[tokio::test]
async fn task_runs_on_another_thread() {
    let write_thread = WriteThread::start().unwrap();

    let thread_id = write_thread.run(async { thread::current().id() }).await;

    assert_ne!(thread_id, thread::current().id());
}

#[tokio::test]
async fn dropping_the_caller_cancels_the_task() {
    let write_thread = WriteThread::start().unwrap();
    let (sender, receiver) = oneshot::channel::<()>();

    {
        let mut caller = pin!(write_thread.run(async {
            future::pending::<()>().await;
            drop(sender);
        }));
        assert!(poll!(&mut caller).is_pending());
    }

    assert!(receiver.await.is_err());
}

#[tokio::test]
#[should_panic(expected = "from the task")]
async fn panic_reaches_the_caller() {
    let write_thread = WriteThread::start().unwrap();

    write_thread.run(async { panic!("from the task") }).await
}
