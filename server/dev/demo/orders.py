from dev.demo.organization import Demo


def seed_orders(demo: Demo) -> None:
    pass
