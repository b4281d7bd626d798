"""Parses a page, so that tests can tell its text from its markup."""

from html.parser import HTMLParser


class Document(HTMLParser):
    def __init__(self, html):
        super().__init__()
        self.elements = []
        self.text = ""
        self.feed(html)

    def handle_starttag(self, tag, attrs):
        self.elements.append((tag, dict(attrs)))

    def handle_data(self, data):
        self.text += data

    def find_elements(self, tag):
        """Returns the attributes of each element with that tag."""
        return [attributes for name, attributes in self.elements if name == tag]

    def list_attribute_values(self, tag, attribute_name):
        return [attributes[attribute_name] for attributes in self.find_elements(tag)]

    def get_open_graph_tags(self):
        elements = self.find_elements("meta")
        return {meta["property"]: meta["content"] for meta in elements if "property" in meta}


async def get_document(client, path, **request_options):
    return Document((await client.get(path, **request_options)).raise_for_status().text)
