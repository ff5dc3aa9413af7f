from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from tests.support.photos import COVER_PHOTO_PATH, encode_image, put_photo
from tests.support.responses import list_invalid_fields

ROTATE_90_CLOCKWISE = 6
INVALID_FILES = {
    "empty": lambda: b"",
    "text": lambda: b"<svg></svg>",
    "unsupported format": lambda: encode_image("TIFF"),
    "truncated": lambda: encode_image(size=(400, 400))[:-1000],
    "over 51 megapixels": lambda: encode_image("PNG", "1", (10_000, 5_101)),
    "over Pillow's own limit": lambda: encode_image("PNG", "1", (14_000, 14_000)),
    "over the memory limit": lambda: encode_image("WEBP", size=(5000, 5000), lossless=True),
}


def convert_through_api(barn, content):
    response = put_photo(barn.owner, COVER_PHOTO_PATH, content).raise_for_status()
    return barn.owner.request("GET", f"/photos/{response.json()['photoId']}").content


def load_stored_image(barn, content):
    return Image.open(BytesIO(convert_through_api(barn, content)))


def build_swapped_profile():
    """Build an ICC profile in which the red and blue channels have each other's primaries."""
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    return profile.replace(b"rXYZ", b"temp").replace(b"bXYZ", b"rXYZ").replace(b"temp", b"bXYZ")


def build_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE
    exif[ExifTags.Base.Make] = "private make"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "private location"
    return exif.tobytes()


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "RGB"), ("JPEG", "CMYK"), ("PNG", "P"), ("PNG", "LA"), ("WEBP", "RGBA")],
)
def test_upload_is_stored_as_an_rgb_jpeg(barn, image_format, mode):
    image = load_stored_image(barn, encode_image(image_format, mode))

    assert (image.format, image.mode) == ("JPEG", "RGB")


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((40, 20), (40, 20)), ((1500, 2000), (1200, 1600)), ((10_000, 5_000), (1600, 800))],
)
def test_upload_is_reduced_to_1600_pixels(barn, size, expected_size):
    assert load_stored_image(barn, encode_image(mode="L", size=size)).size == expected_size


@pytest.mark.parametrize(
    ("image_format", "size"),
    [("JPEG", (8160, 6120)), ("PNG", (5600, 4200)), ("WEBP", (4032, 3024))],
)
def test_large_photo_is_within_the_memory_limit(barn, image_format, size):
    assert load_stored_image(barn, encode_image(image_format, size=size)).size == (1600, 1200)


def test_exif_orientation_is_applied(barn):
    assert load_stored_image(barn, encode_image(size=(40, 20), exif=build_exif())).size == (20, 40)


def test_malformed_exif_tag_does_not_fail_the_upload(barn):
    make_tag = ExifTags.Base.Make.to_bytes(2)
    numeric_tag = ExifTags.Base.XResolution.to_bytes(2)
    content = encode_image("WEBP", size=(40, 20), exif=build_exif().replace(make_tag, numeric_tag))

    assert load_stored_image(barn, content).size == (20, 40)


def test_metadata_is_stripped(barn):
    content = encode_image(exif=build_exif(), comment="private comment", xmp=b"private xmp")

    stored_content = convert_through_api(barn, content)

    assert b"private" not in stored_content
    assert b"Exif" not in stored_content


def test_transparent_areas_become_white(barn):
    assert load_stored_image(barn, encode_image("PNG", "RGBA")).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_colors_are_converted_from_the_profile_to_srgb(barn, image_format):
    content = encode_image(image_format, color="red", icc_profile=build_swapped_profile())

    assert load_stored_image(barn, content).getpixel((0, 0)) == pytest.approx((0, 0, 255), abs=8)


def test_unusable_profile_is_ignored(barn):
    content = encode_image(color="red", icc_profile=b"not a profile")

    assert load_stored_image(barn, content).getpixel((0, 0)) == pytest.approx((255, 0, 0), abs=8)


def test_refusal_names_the_accepted_formats(barn):
    response = put_photo(barn.owner, COVER_PHOTO_PATH, encode_image("TIFF"))

    assert "JPEG, PNG or WebP" in response.json()["message"]


def test_refusal_of_a_large_webp_states_the_limit_of_its_format(barn):
    response = put_photo(barn.owner, COVER_PHOTO_PATH, INVALID_FILES["over the memory limit"]())

    assert "12 for a WebP" in response.json()["message"]


@pytest.mark.parametrize("file_kind", INVALID_FILES)
def test_invalid_file_returns_422_and_stores_nothing(barn, collaborators, file_kind):
    response = put_photo(barn.owner, COVER_PHOTO_PATH, INVALID_FILES[file_kind]())

    assert list_invalid_fields(response) == ["file"]
    assert list(collaborators.upload_directory.iterdir()) == []
