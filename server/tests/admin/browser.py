"""Drives the curator pages as a browser without scripts would."""

import html
import re

from tests.curators.factories import CURATOR_EMAIL, CURATOR_PASSWORD

COOKIE_NAME = "pitchfinch_curator"


class Browser:
    def __init__(self, client):
        self.client = client

    async def open_page(self, path, **parameters):
        return await self.client.get(path, params=parameters or None, follow_redirects=True)

    async def get_csrf_token(self):
        page = await self.open_page("/admin/login")
        return re.search(r'name="csrf_token" value="(.+?)"', page.text)[1]

    async def submit_form(self, path, values=None, files=None):
        data = {"csrf_token": await self.get_csrf_token()} | (values or {})
        return await self.client.post(path, data=data, files=files, follow_redirects=True)

    async def sign_in(self, path="/admin/login", email=CURATOR_EMAIL, password=CURATOR_PASSWORD):
        return await self.submit_form(path, {"email": email, "password": password})

    async def upload_file(self, content, kind="brands", filename="brands.csv"):
        return await self.submit_form(f"/admin/import/{kind}", files={"file": (filename, content)})

    async def follow_link(self, page, relation):
        href = re.search(rf'rel="{relation}" href="(.+?)"', page.text)[1]
        return await self.open_page(page.url.join(html.unescape(href)))


def get_text(page):
    return " ".join(html.unescape(re.sub(r"<[^>]*>", " ", page.text)).split())


def get_row_titles(page):
    titles = re.findall(r'<td class="main.*?<strong>(.*?)</strong>', page.text)
    return [html.unescape(title) for title in titles]


def get_field_error(page, name):
    return html.unescape(re.search(rf'id="{name}-note" class="field-error">(.*?)<', page.text)[1])
