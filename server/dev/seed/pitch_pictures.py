"""Drawn pictures that stand in for venue photos."""

from io import BytesIO

from PIL import Image, ImageDraw, ImageFilter, ImageOps

WIDTH, HEIGHT = 1600, 1100
HORIZON = 430
STRIPE_COUNT = 14
SKY_COLORS = {
    "night": ("#05070F", "#1B2A4A"),
    "dusk": ("#1A1B44", "#E8845A"),
    "day": ("#3C7FC4", "#BFDDF2"),
}


def _project_point(across: float, depth: float) -> tuple[float, float]:
    """Map a point on the pitch, `across` from -1 to 1 and `depth` from 0 (far) to 1, to pixels."""
    scale = 1 / (3.2 - 2.5 * depth)
    return WIDTH / 2 + across * 1500 * scale, HORIZON + 40 + (scale - 1 / 3.2) * 640


def _draw_pitch(draw: ImageDraw.ImageDraw) -> None:
    draw.rectangle((0, HORIZON, WIDTH, HEIGHT), "#14492A")
    for index in range(STRIPE_COUNT):
        far, near = index / STRIPE_COUNT, (index + 1) / STRIPE_COUNT
        corners = [(-3, far), (3, far), (3, near), (-3, near)]
        draw.polygon(
            [_project_point(*corner) for corner in corners], ("#23803F", "#1D7037")[index % 2]
        )
    for half_width, depth in ((1, 1), (1, 0.78), (0.55, 0.34), (0.26, 0.14)):
        box = [(-half_width, 0), (half_width, 0), (half_width, depth), (-half_width, depth)]
        draw.polygon([_project_point(*corner) for corner in box], outline="#DCEFE0", width=4)
    (left, ground), (right, _) = _project_point(-0.15, 0), _project_point(0.15, 0)
    draw.line(
        [(left, ground), (left, ground - 52), (right, ground - 52), (right, ground)], "white", 6
    )


def draw_pitch_picture(time_of_day: str) -> BytesIO:
    sky = ImageOps.colorize(Image.linear_gradient("L"), *SKY_COLORS[time_of_day])
    image = Image.new("RGB", (WIDTH, HEIGHT))
    image.paste(sky.resize((WIDTH, HORIZON)))
    draw = ImageDraw.Draw(image)
    _draw_pitch(draw)

    glow = Image.new("L", image.size)
    for x in (330, WIDTH - 330):
        draw.line([(x, HORIZON + 36), (x, 220)], "#10141C", 8)
        draw.rounded_rectangle((x - 44, 196, x + 44, 226), 6, "#FFFBE6")
        ImageDraw.Draw(glow).ellipse((x - 100, 130, x + 100, 290), 200)
    if time_of_day != "day":
        image.paste("#FFF8D8", mask=glow.filter(ImageFilter.GaussianBlur(55)))

    output = BytesIO()
    image.save(output, "JPEG", quality=90)
    output.seek(0)
    return output
