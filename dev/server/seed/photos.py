"""Drawn stand-ins for the photos that drivers take."""

import math
from functools import cache
from io import BytesIO

from PIL import Image, ImageDraw, ImageFilter, ImageOps

SIZE = (1200, 900)
CENTRE = (600, 470)


@cache
def draw_defect_photo(item_code: str) -> bytes:
    draw_subject = {"lights": _draw_lamp, "mirrors": _draw_mirror}.get(item_code, _draw_wheel)
    gradient = Image.linear_gradient("L").resize(SIZE)
    image = ImageOps.colorize(gradient, black="#aab4c0", white="#59616c")
    draw_subject(ImageDraw.Draw(image))
    grain = Image.effect_noise(SIZE, 40).convert("RGB")
    image = Image.blend(image.filter(ImageFilter.GaussianBlur(1.4)), grain, 0.06)
    output = BytesIO()
    image.save(output, "JPEG", quality=80)
    return output.getvalue()


def _draw_wheel(draw: ImageDraw.ImageDraw) -> None:
    draw.rectangle((0, 0, 1200, 560), fill="#e6e9ee")
    draw.rectangle((0, 780, 1200, 900), fill="#4a4d52")
    draw.pieslice((150, 20, 1050, 1100), 180, 360, fill="#15171b")
    draw.ellipse((230, 800, 970, 870), fill="#2b2d31")
    draw.circle(CENTRE, 370, fill="#24272c")
    for angle in range(0, 360, 6):
        draw.line((_get_point(angle, 340), _get_point(angle + 1, 370)), fill="#111316", width=9)
    for radius, colour in [(305, "#2e3238"), (228, "#d5dae1"), (208, "#98a1ad"), (186, "#c3c9d2")]:
        draw.circle(CENTRE, radius, fill=colour)
    for angle in range(0, 360, 36):
        draw.circle(_get_point(angle + 18, 162), 15, fill="#30343a")
        draw.regular_polygon((_get_point(angle, 112), 15), 6, rotation=angle, fill="#646c78")
    draw.circle(CENTRE, 72, fill="#6f7885", outline="#4c535d", width=8)


def _draw_lamp(draw: ImageDraw.ImageDraw) -> None:
    draw.rectangle((0, 0, 1200, 250), fill="#e6e9ee")
    for left in range(-100, 1200, 160):
        stripe = [(left, 900), (left + 80, 900), (left + 180, 740), (left + 100, 740)]
        draw.polygon(stripe, fill="#e8c21f")
    draw.rounded_rectangle((110, 310, 1090, 650), 50, fill="#1b1d21")
    for x, lens, diode in [
        (280, "#8a5a12", "#a36f1c"),
        (600, "#c4202b", "#ff6a62"),
        (920, "#cfd4da", "#f6f8fa"),
    ]:
        draw.circle((x, 480), 132, fill=lens, outline="#8d949e", width=10)
        for angle in range(0, 360, 40):
            draw.circle(_get_point(angle, 78, centre=(x, 480)), 14, fill=diode)
    _draw_crack(draw, (300, 460))


def _draw_mirror(draw: ImageDraw.ImageDraw) -> None:
    draw.rectangle((0, 0, 230, 900), fill="#e6e9ee")
    for y in (190, 700):
        draw.line((220, y + 30, 480, y), fill="#1b1d21", width=34)
    draw.rounded_rectangle((440, 60, 860, 840), 70, fill="#1b1d21")
    draw.rounded_rectangle((470, 90, 830, 560), 46, fill="#b9d3ea")
    draw.polygon([(470, 520), (640, 340), (680, 340), (830, 520)], fill="#6b717a")
    draw.rounded_rectangle((470, 590, 830, 810), 46, fill="#8fa9c2")
    _draw_crack(draw, (700, 700))


def _draw_crack(draw: ImageDraw.ImageDraw, centre: tuple[float, float]) -> None:
    for angle in (10, 75, 150, 200, 285):
        points = [centre, _get_point(angle, 45, centre), _get_point(angle + 14, 95, centre)]
        draw.line(points, fill="#f4f6f8", width=4)


def _get_point(
    degrees: float, radius: float, centre: tuple[float, float] = CENTRE
) -> tuple[float, float]:
    angle = math.radians(degrees)
    return centre[0] + radius * math.cos(angle), centre[1] + radius * math.sin(angle)
