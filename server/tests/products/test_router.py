from tests.support.responses import get_ids


async def test_list_discloses_the_ranges_apr_and_example(factory, customer):
    product = await factory.create_product()

    response = await customer.get("/products")

    assert response.json() == [
        {
            "id": str(product.id),
            "nameLo": "ເງິນກູ້ທຸລະກິດ",
            "nameEn": "Business loan",
            "category": "business",
            "minAmount": 5_000_000,
            "maxAmount": 100_000_000,
            "minTermMonths": 6,
            "maxTermMonths": 36,
            "maxApr": "30.00",
            "exampleAmount": 20_000_000,
            "exampleTerm": 12,
            "exampleMonthly": 1_921_000,
            "exampleFees": 200_000,
            "exampleTotal": 23_252_000,
            "active": True,
        }
    ]


async def test_list_has_the_active_products_oldest_first(factory, customer):
    first_product = await factory.create_product()
    await factory.create_product(active=False)
    last_product = await factory.create_product()

    response = await customer.get("/products")

    assert get_ids(response.json()) == [str(first_product.id), str(last_product.id)]
