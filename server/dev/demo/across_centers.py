from dev.demo.organization import Demo


def seed_across_centers(demo: Demo) -> None:
    pass
