from typing import Annotated, Self

from pydantic import Field, field_validator, model_validator

from haulbook.core.schemas import RequestSchema

MAX_SIGNATURE_POINTS = 5_000
MAX_SIGNATURE_SIZE = 10_000
MIN_SIGNATURE_SPAN = 10

Point = Annotated[list[int], Field(min_length=2, max_length=2)]
Stroke = Annotated[list[Point], Field(min_length=1, max_length=MAX_SIGNATURE_POINTS)]


class Signature(RequestSchema):
    width: int = Field(ge=1, le=MAX_SIGNATURE_SIZE)
    height: int = Field(ge=1, le=MAX_SIGNATURE_SIZE)
    strokes: list[Stroke] = Field(min_length=1, max_length=MAX_SIGNATURE_POINTS, fail_fast=True)

    @field_validator("strokes", mode="before")
    @classmethod
    def check_point_count(cls, strokes: object) -> object:
        """Count before any point is validated, so that an excess is refused quickly."""
        if isinstance(strokes, list):
            count = sum(len(stroke) for stroke in strokes if isinstance(stroke, list))
            if count > MAX_SIGNATURE_POINTS:
                raise ValueError(f"strokes must have <= {MAX_SIGNATURE_POINTS} points, got {count}")
        return strokes

    @model_validator(mode="after")
    def check_points(self) -> Self:
        xs = [x for stroke in self.strokes for x, _ in stroke]
        ys = [y for stroke in self.strokes for _, y in stroke]
        if min(xs) < 0 or min(ys) < 0 or max(xs) > self.width or max(ys) > self.height:
            raise ValueError(f"strokes must lie inside {self.width} x {self.height}")
        span = max(max(xs) - min(xs), max(ys) - min(ys))
        if span < MIN_SIGNATURE_SPAN:
            raise ValueError(f"strokes must span >= {MIN_SIGNATURE_SPAN} units, got {span}")
        return self


def render_signature_svg(signature: Signature) -> str:
    # The first point is repeated so that a one-point stroke is drawn as a dot.
    path = " ".join(
        "M" + " L".join(f"{x} {y}" for x, y in [stroke[0], *stroke]) for stroke in signature.strokes
    )
    return (
        '<svg xmlns="http://www.w3.org/2000/svg" '
        f'viewBox="0 0 {signature.width} {signature.height}">'
        f'<path d="{path}" fill="none" stroke="#111" stroke-width="2.5" '
        'stroke-linecap="round" stroke-linejoin="round"/></svg>'
    )
