from dev.server.seed.demo import Demo


def seed_positions(demo: Demo) -> None:
    pass
