from flask_smorest import Blueprint

blueprint = Blueprint("evaluations", __name__)
