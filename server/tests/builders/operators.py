def build_settings(**overrides):
    settings = {"name": "Western Freight", "timezone": "Australia/Perth"}
    return {**settings, "officePhone": "(08) 5550 0199", **overrides}
