import uuid

from fastapi import APIRouter, Response

from kipdee.console.context import Context
from kipdee.console.forms.products import ProductForm, ProductUpdateForm
from kipdee.console.forms.refusals import catch_refusal
from kipdee.console.i18n import N_
from kipdee.console.queries.products import get_product, list_products
from kipdee.console.store_policy import violates_store_policy
from kipdee.products.schemas import ProductFields
from kipdee.products.service import create_product, update_product

router = APIRouter(prefix="/products")


@router.get("")
async def show_products(context: Context) -> Response:
    products = await list_products(context.session)
    flagged_products = [product for product in products if violates_store_policy(product)]
    return await context.render_page(
        "products/list.html", products=products, flagged_products=flagged_products
    )


@router.get("/new")
async def show_new_product(context: Context) -> Response:
    form = ProductForm.create_initial(context.request)
    return await context.render_page("products/form.html", form, product=None)


@router.post("/new")
async def submit_new_product(context: Context) -> Response:
    form = await ProductForm.read_submitted(context.request)
    if form.validate():
        async with catch_refusal(context.session, form):
            fields = ProductFields.model_validate(form.data)
            await create_product(context.session, context.staff.id, fields)
            return context.redirect_with_message("/console/products", N_("Product created"))
    return await context.render_page("products/form.html", form, product=None)


@router.get("/{id}")
async def show_product(context: Context, id: uuid.UUID) -> Response:
    product = await get_product(context.session, id)
    form = ProductUpdateForm.create_initial(context.request, product)
    return await context.render_page("products/form.html", form, product=product)


@router.post("/{id}")
async def submit_product(context: Context, id: uuid.UUID) -> Response:
    form = await ProductUpdateForm.read_submitted(context.request)
    if form.validate():
        async with catch_refusal(context.session, form):
            decision = form.create_decision(context.staff.id, id)
            await update_product(context.session, decision, ProductFields.model_validate(form.data))
            return context.redirect_with_message("/console/products", N_("Product updated"))
    product = await get_product(context.session, id)
    return await context.render_page("products/form.html", form, product=product)
