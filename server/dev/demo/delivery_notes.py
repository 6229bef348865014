from dev.demo.organization import Demo


def seed_delivery_notes(demo: Demo) -> None:
    pass
