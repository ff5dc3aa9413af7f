import pytest

from tests.support.scheduling import create_group_class, join_waitlist


@pytest.fixture
def full_class(barn):
    """A class on Tuesday at 16:00, 32 hours from now, whose only seat `barn.client` has."""
    return create_group_class(barn, riders=[barn.client], capacity=1)


@pytest.fixture
def waiting_clients(barn, full_class):
    """Three clients on the waitlist of `full_class`, in order of position."""
    clients = [barn.add_client(name) for name in ("Ava Hill", "Ivy Ross", "Zoe Kim")]
    for client in clients:
        join_waitlist(client, full_class)
    return clients
