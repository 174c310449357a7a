export const RESTAURANT_ROLES = {
  eveningServer: {
    title: {
      ko: '저녁 홀 서빙',
      en: 'Evening server',
      vi: 'Phục vụ bàn ca tối',
      ja: 'ディナーのホールスタッフ',
      zh: '晚班服务员',
    },
    description: {
      ko: '주문 받기, 서빙, 테이블 정리를 맡습니다. 주문은 태블릿으로 받아서 기초 한국어면 충분해요. 근무일에는 저녁 식사를 제공합니다.',
      en: 'Take orders, serve dishes and clear tables. Orders go through a tablet, so basic Korean is enough. Dinner is provided on every shift.',
      vi: 'Nhận gọi món, bưng bê và dọn bàn. Gọi món qua máy tính bảng nên chỉ cần tiếng Hàn cơ bản. Ca nào cũng được bao ăn tối.',
      ja: '注文受け、配膳、テーブルの片付けをお任せします。注文はタブレットなので基礎的な韓国語で大丈夫です。勤務日は夕食のまかない付きです。',
      zh: '负责点单、上菜和收拾餐桌。用平板点单，会基础韩语即可。上班当天提供晚餐。',
    },
  },
  lunchServer: {
    title: {
      ko: '점심 피크타임 서빙',
      en: 'Lunchtime server',
      vi: 'Phục vụ giờ cao điểm buổi trưa',
      ja: 'ランチタイムのホールスタッフ',
      zh: '午餐高峰服务员',
    },
    description: {
      ko: '근처 직장인 손님이 많은 식당입니다. 반찬 세팅과 테이블 정리가 주 업무이고, 오후 수업 전에 끝나요.',
      en: 'Most of our guests work in nearby offices. You will set out side dishes and clear tables, and finish before afternoon classes.',
      vi: 'Khách chủ yếu là dân văn phòng gần quán. Việc chính là bày món phụ và dọn bàn, tan ca trước giờ học buổi chiều.',
      ja: '近くの会社員のお客様が多いお店です。おかずのセットと片付けが中心で、午後の授業の前に終わります。',
      zh: '客人多为附近的上班族。主要负责摆小菜和收拾餐桌，下午上课前就能下班。',
    },
  },
  kitchenHelper: {
    title: {
      ko: '주방 보조 (초보 환영)',
      en: 'Kitchen helper, beginners welcome',
      vi: 'Phụ bếp, không cần kinh nghiệm',
      ja: 'キッチン補助（未経験でも歓迎）',
      zh: '厨房帮工，欢迎新手',
    },
    description: {
      ko: '채소 손질과 간단한 조리를 도와주세요. 주방장이 하나씩 알려드립니다. 첫 출근 전에 보건증을 준비해 주세요.',
      en: 'Help prepare vegetables and simple dishes. The head cook will teach you step by step. Please get a health certificate before your first shift.',
      vi: 'Phụ sơ chế rau củ và nấu các món đơn giản. Bếp trưởng sẽ hướng dẫn từng bước. Vui lòng làm giấy khám sức khỏe trước buổi đầu tiên.',
      ja: '野菜の下ごしらえと簡単な調理のお手伝いです。料理長が一つずつ教えます。初出勤までに保健証をご用意ください。',
      zh: '协助处理蔬菜和制作简单菜品，主厨会一步步教你。首次上班前请办好健康证。',
    },
  },
  dishwasher: {
    title: {
      ko: '설거지 및 주방 마감',
      en: 'Dishwashing and kitchen closing',
      vi: 'Rửa bát và dọn bếp cuối ngày',
      ja: '洗い場とキッチンの締め作業',
      zh: '洗碗及厨房收尾',
    },
    description: {
      ko: '식기세척기를 사용하고 영업이 끝나면 주방을 정리합니다. 한국어를 못해도 괜찮아요. 막차 전에 퇴근합니다.',
      en: 'Run the dishwasher and tidy the kitchen after service. No Korean is needed. You will leave in time for the last train.',
      vi: 'Dùng máy rửa bát và dọn bếp sau giờ bán. Không biết tiếng Hàn cũng được. Tan ca kịp chuyến tàu cuối.',
      ja: '食洗機での洗い物と、閉店後のキッチンの片付けです。韓国語ができなくても大丈夫。終電前に上がれます。',
      zh: '使用洗碗机清洗餐具，打烊后整理厨房。不会韩语也没关系，末班车前下班。',
    },
  },
  grillServer: {
    title: {
      ko: '고깃집 홀 직원',
      en: 'Barbecue floor staff',
      vi: 'Phục vụ quán thịt nướng',
      ja: '焼肉店のホールスタッフ',
      zh: '烤肉店前厅店员',
    },
    description: {
      ko: '테이블에서 고기를 구워 드리고 불판을 교체합니다. 바쁜 만큼 시급이 높고, 유니폼과 식사를 제공합니다.',
      en: 'Grill meat at the table and change the grill plates. It gets busy, so the pay is higher. A uniform and meals are provided.',
      vi: 'Nướng thịt tại bàn và thay vỉ cho khách. Quán đông nên lương cao hơn. Có đồng phục và bao ăn.',
      ja: 'テーブルでお肉を焼き、網を交換します。忙しい分、時給は高めです。制服とまかないがあります。',
      zh: '在餐桌为客人烤肉并更换烤盘。店里较忙，所以时薪更高。提供工作服和员工餐。',
    },
  },
  touristHost: {
    title: {
      ko: '외국인 손님 안내 및 서빙',
      en: 'Host for international guests',
      vi: 'Đón tiếp và phục vụ khách nước ngoài',
      ja: '海外のお客様のご案内・接客',
      zh: '外国客人接待员',
    },
    description: {
      ko: '관광객이 많은 매장입니다. 자리를 안내하고 메뉴를 설명해 주세요. 영어, 일본어, 중국어 중 하나를 하시면 우대합니다.',
      en: 'Many of our guests are tourists. Show them to their tables and explain the menu. English, Japanese or Chinese is a plus.',
      vi: 'Quán có nhiều khách du lịch. Bạn sẽ dẫn khách vào bàn và giới thiệu thực đơn. Ưu tiên người biết tiếng Anh, Nhật hoặc Trung.',
      ja: '観光客の多いお店です。お席へのご案内とメニューの説明をお願いします。英語・日本語・中国語のいずれかができる方を優遇します。',
      zh: '本店游客较多，需要引导入座并介绍菜单。会英语、日语或中文者优先。',
    },
  },
  packer: {
    title: {
      ko: '포장 주문 담당',
      en: 'Takeaway order packer',
      vi: 'Đóng gói đơn mang đi',
      ja: 'テイクアウトの梱包スタッフ',
      zh: '外卖打包员',
    },
    description: {
      ko: '주문서를 확인하고 음식을 포장해 기사님께 전달합니다. 한글 메뉴를 읽을 수 있으면 됩니다.',
      en: 'Check each order slip, pack the food and hand it to the rider. You only need to be able to read the menu in Hangul.',
      vi: 'Kiểm tra phiếu, đóng gói món ăn rồi giao cho tài xế. Chỉ cần đọc được tên món bằng chữ Hàn.',
      ja: '伝票を確認して料理を包み、配達員に渡します。ハングルのメニューが読めれば大丈夫です。',
      zh: '核对订单、打包餐品并交给骑手。能看懂韩文菜单即可。',
    },
  },
  noodleCook: {
    title: {
      ko: '면 요리 조리 담당',
      en: 'Noodle station cook',
      vi: 'Đứng bếp các món mì, phở',
      ja: '麺場の調理スタッフ',
      zh: '面档厨师',
    },
    description: {
      ko: '면을 삶고 육수와 고명을 담습니다. 주방 경력 6개월 이상이면 좋아요. 직원의 절반이 유학생입니다.',
      en: 'Boil noodles and finish each bowl with broth and toppings. Six months in a kitchen would help. Half of our team are international students.',
      vi: 'Trụng mì, chan nước dùng và xếp đồ ăn kèm. Ưu tiên người đã làm bếp từ 6 tháng. Một nửa nhân viên của quán là du học sinh.',
      ja: '麺をゆでて、スープと具材を盛り付けます。厨房経験が6か月以上あると嬉しいです。スタッフの半分は留学生です。',
      zh: '负责煮面、加汤和摆配料。有6个月以上厨房经验更佳。店里一半员工是留学生。',
    },
  },
};
