from dev.server.seed.demo import Demo


def seed_pay(demo: Demo) -> None:
    pass
