"""Generating images and uploading them."""

from io import BytesIO

from PIL import Image

COVER_PHOTO_PATH = "/barn/cover-photo"


def build_horse_photo_path(horse):
    return f"/horses/{horse['id']}/photo"


def encode_image(image_format="JPEG", mode="RGB", size=(40, 20), color=0, **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


def put_photo(profile, path, content):
    return profile.request("PUT", path, files={"file": ("photo.jpg", content, "image/jpeg")})


def upload_photo(profile, path):
    """Upload a valid image, and return its id."""
    return put_photo(profile, path, encode_image()).raise_for_status().json()["photoId"]
