"""An HTTP client for one user in one center, and the steps that many tests arrange with."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


class ApiClient:
    def __init__(self, http_client, *, user_id, email, token, center_id):
        self.http_client = http_client
        self.user_id = user_id
        self.email = email
        self.token = token
        self.center_id = center_id

    def in_center(self, center_id):
        return ApiClient(
            self.http_client,
            user_id=self.user_id,
            email=self.email,
            token=self.token,
            center_id=center_id,
        )

    def request(self, method, path, *, headers=None, **options):
        session_headers = {
            "Authorization": f"Bearer {self.token}",
            "X-Center-Id": str(self.center_id),
        }
        return self.http_client.request(
            method, path, headers=session_headers | (headers or {}), **options
        )

    def get(self, path, **params):
        return self.request("GET", path, params=params or None)

    def post(self, path, json=None, **options):
        return self.request("POST", path, json=json, **options)

    def put(self, path, json=None, **options):
        return self.request("PUT", path, json=json, **options)

    def patch(self, path, json=None, **options):
        return self.request("PATCH", path, json=json, **options)

    def delete(self, path, **options):
        return self.request("DELETE", path, **options)

    def list_items(self, path, **params):
        return read_json(self.get(path, **params))["items"]


def read_json(response):
    """Return the body of a response that must have succeeded."""
    assert response.is_success, f"{response.status_code} {response.text}"
    return response.json()


def read_error(response):
    return response.status_code, response.json().get("code")


def create_product(client, **fields):
    return read_json(client.post("/products", {"name": "Gauze", "unit": "pack", **fields}))


def record_entry(client, product, quantity, **fields):
    body = {"product_id": product["id"], "quantity": quantity, **fields}
    return read_json(client.post("/movements/entry", body))


def post_exit(client, product, quantity, *, headers=None, **fields):
    body = {"product_id": product["id"], "quantity": quantity, **fields}
    return client.post("/movements/exit", body, headers=headers)


def record_exit(client, product, quantity, **fields):
    return read_json(post_exit(client, product, quantity, **fields))


def get_total_quantity(client, product):
    return read_json(client.get(f"/products/{product['id']}"))["total_quantity"]


def get_lot_quantities(client, product):
    """Return the quantity of each lot, in FEFO order."""
    lots = client.list_items("/lots", product_id=product["id"])
    return {lot["lot"]: lot["quantity"] for lot in lots}


def run_concurrently(*functions):
    """Start the functions at the same moment and return their results in order."""
    barrier = Barrier(len(functions))

    def run_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_after_barrier, functions))
