import math
from datetime import datetime
from random import Random

from haulbook.core.signatures import Signature

WIDTH, HEIGHT = 340, 160
MARGIN = 28
BASELINE = 100
SLANT = 0.35
POINTS_PER_LETTER = 12
ASCENDERS, DESCENDERS = "bdfhklt", "gjpqy"


def draw_signature(name: str, *, signed_at: datetime) -> Signature:
    """Draw `name` as joined loops. The shape is the person's; the tremor is the occasion's."""
    random = Random(f"{name} {signed_at}")
    letter_width = (WIDTH - 3 * MARGIN) / (len(name) + 2)
    rise = Random(name).uniform(0.02, 0.1)
    strokes = []
    left = float(MARGIN)
    for word in name.split():
        stroke = []
        for letter in word:
            width = letter_width * (1.8 if letter.isupper() else 1)
            height = _get_letter_height(letter) * random.uniform(0.88, 1.12)
            loop_radius = width * Random(letter).uniform(0.05, 0.42)
            for step in range(POINTS_PER_LETTER):
                progress = step / POINTS_PER_LETTER
                lift = height * (1 - math.cos(math.tau * progress)) / 2
                x = left + width * progress + loop_radius * math.sin(math.tau * progress)
                stroke.append([round(x + SLANT * lift), round(BASELINE - lift - rise * x)])
            left += width
        strokes.append(stroke)
        left += letter_width * 0.7
    underline = [
        [x, round(BASELINE + 22 - rise * x - 6 * math.sin(x / 90))]
        for x in range(MARGIN + random.randint(10, 40), round(left), 12)
    ]
    return Signature(width=WIDTH, height=HEIGHT, strokes=[*strokes, underline])


def _get_letter_height(letter: str) -> float:
    if letter.isupper():
        return 62
    if letter in ASCENDERS:
        return 44
    return -34 if letter in DESCENDERS else 14 + ord(letter) % 7
