from datetime import timedelta
from uuid import uuid4

from dev.stack import wait_until
from ranzen.editing.tasks import delete_unused_generations

# The order in which the worker notices its closed connections varies between restarts.
RESTART_COUNT = 6


def scan_new_file(stack, client):
    """Return the scan state, or fail with the worker's log if it exits first."""
    node_id = client.start_upload(f"{uuid4()}.txt", b"content")["id"]

    def get_final_scan_state():
        stack.worker.raise_if_exited()
        scan_state = client.get_node(node_id)["scanState"]
        return None if scan_state == "pending" else scan_state

    return wait_until(get_final_scan_state)


def test_worker_that_holds_a_delayed_job_survives_redis_restarts(faulty_stack, teacher):
    for _ in range(RESTART_COUNT):
        with faulty_stack.open_context() as context:
            delete_unused_generations.enqueue_delayed(context, timedelta(minutes=30))
        scan_new_file(faulty_stack, teacher)
        faulty_stack.redis.kill()
        faulty_stack.start_services()

    assert scan_new_file(faulty_stack, teacher) == "clean"
