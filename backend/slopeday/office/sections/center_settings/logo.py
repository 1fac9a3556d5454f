from io import BytesIO
from typing import Any
from uuid import uuid4

from django import forms
from django.core.exceptions import ValidationError
from django.core.files.base import ContentFile
from PIL import Image, ImageOps

MAX_LOGO_BYTES = 5 * 1024 * 1024
MAX_LOGO_PIXEL_COUNT = 25_000_000
STORED_LOGO_SIZE = (512, 512)


class LogoField(forms.FileField):
    """Cleans to a new PNG, so that nothing of the uploaded file but its pixels is served."""

    widget = forms.FileInput(attrs={"accept": "image/png,image/jpeg,image/webp"})

    def to_python(self, data: Any) -> ContentFile[bytes] | None:
        upload = super().to_python(data)
        if upload is None:
            return None
        if upload.size > MAX_LOGO_BYTES:
            raise ValidationError("Choose a logo of 5 MB or less.")
        try:
            with Image.open(upload, formats=["PNG", "JPEG", "WEBP"]) as image:
                if image.width * image.height > MAX_LOGO_PIXEL_COUNT:
                    raise ValidationError("Choose a logo of at most 5,000 × 5,000 pixels.")
                logo = ImageOps.exif_transpose(image).convert("RGBA")
        except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
            raise ValidationError("Choose a PNG, JPEG or WebP picture.") from error
        logo.thumbnail(STORED_LOGO_SIZE)
        output = BytesIO()
        logo.save(output, "PNG", icc_profile=None)
        return ContentFile(output.getvalue(), name=f"{uuid4().hex}.png")
