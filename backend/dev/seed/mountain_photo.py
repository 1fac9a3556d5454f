from functools import cache
from io import BytesIO

from PIL import Image, ImageDraw, ImageOps

PHOTO_SIZE = (1200, 720)
# Pillow draws polygons with no antialiasing, so the picture is drawn larger and reduced.
OVERSAMPLING_FACTOR = 2
# The opacity of each white shape, and its corners in percent of the picture.
SHAPES = [
    (50, [(0, 88), (26, 42), (39, 62), (64, 9), (100, 75), (100, 100), (0, 100)]),
    (205, [(64, 9), (73, 26), (67, 23), (64, 32), (60, 23), (55, 28)]),
    (70, [(27, 100), (57, 58), (69, 74), (85, 46), (100, 68), (100, 100)]),
]


@cache
def draw_mountain_photo() -> bytes:
    width, height = (length * OVERSAMPLING_FACTOR for length in PHOTO_SIZE)
    gradient = Image.linear_gradient("L").resize((width, height))
    photo = ImageOps.colorize(gradient, black="#3b82c4", white="#a9d1f2")
    canvas = ImageDraw.Draw(photo, "RGBA")
    for opacity, corners in SHAPES:
        points = [(x * width / 100, y * height / 100) for x, y in corners]
        canvas.polygon(points, fill=(255, 255, 255, opacity))
    output = BytesIO()
    photo.reduce(OVERSAMPLING_FACTOR).save(output, "JPEG", quality=95)
    return output.getvalue()
